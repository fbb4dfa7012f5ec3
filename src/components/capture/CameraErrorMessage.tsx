import type { ReactElement } from 'react';
import type { CameraErrorCode } from '../../services/CameraService';
import { colors } from '../../theme';
import { CameraOff } from '../../theme/icons';
import { AppText } from '../AppText';

const ERROR_TEXT: Record<CameraErrorCode, { title: string; advice: string }> = {
  busy: {
    title: 'The camera is busy',
    advice: 'End the call or close the app that is using it, then try again.',
  },
  missing: {
    title: 'No camera on this side',
    advice: 'Switch to the other camera with the button at the top.',
  },
  failed: {
    title: 'The camera did not start',
    advice: 'Try again, or switch to the other camera.',
  },
};

export function CameraErrorMessage({
  code,
}: {
  code: CameraErrorCode;
}): ReactElement {
  return (
    <>
      <CameraOff size={36} strokeWidth={1.75} color={colors.warning} />
      <AppText role="alert" variant="heading" align="center">
        {ERROR_TEXT[code].title}
      </AppText>
      <AppText variant="detail" color="textMuted" align="center">
        {ERROR_TEXT[code].advice}
      </AppText>
    </>
  );
}
