import type { ReactElement } from 'react';
import { getDrill } from '../../coaching/drills';
import type { ProgramSession } from '../../storage/coachingRecords';
import { Lock } from '../../theme/icons';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ProPrompt } from '../ProPrompt';

/** A preview of a PRO week: its drills without their targets. */
export function LockedWeek({
  sessions,
}: {
  sessions: ProgramSession[];
}): ReactElement {
  return (
    <>
      <ProPrompt feature="fullProgram" />
      <ListCard>
        {sessions.map(({ id, session, drillId, doneAt }) => (
          <ListRow
            key={id}
            icon={Lock}
            title={getDrill(drillId).title}
            detail={`Session ${session}${doneAt ? ' · Done' : ''}`}
          />
        ))}
      </ListCard>
    </>
  );
}
