import { type ReactElement, useState } from 'react';

import { useMe } from '../../store/me';
import { ListRow } from '../ui';
import { audienceNames, AudienceSheet } from './AudienceSheet';

/** "Who can find me", which opens its sheet. */
export function AudienceRow(): ReactElement {
  const me = useMe();
  const [open, setOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={me.findableBy === 'nobody' ? 'eye-off-outline' : 'eye-outline'}
        title="Who can find me"
        detail={audienceNames(me)[me.findableBy]}
        onPress={() => setOpen(true)}
      />
      {open && <AudienceSheet onClose={() => setOpen(false)} />}
    </>
  );
}
