import { useNavigation } from '@react-navigation/native';
import { X } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';

/** With larger text, a fixed footer of buttons and terms would cover the content, so it scrolls too. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

interface PaywallFrameProps {
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({
  footer,
  children,
}: PaywallFrameProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isFooterFixed = fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  return (
    <Screen
      variant="plain"
      actions={
        <IconButton
          icon={X}
          label="Close"
          onPress={() => navigation.goBack()}
        />
      }
      footer={isFooterFixed && footer}
    >
      {children}
      {!isFooterFixed && footer}
    </Screen>
  );
}
