import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { InviteEntry } from '@repfellow/contract';

import { Sheet } from '../../../components/layout';
import { BoundTextField, PillButton } from '../../../components/ui';
import { useSubmit } from '../../../hooks/useSubmit';
import { services } from '../../../services';

export function EnterCodeButton(): ReactElement {
  const navigation = useNavigation();
  const [entering, setEntering] = useState(false);
  const form = useForm({
    resolver: zodResolver(InviteEntry),
    defaultValues: { code: '' },
  });

  const open = useSubmit(form, async (entry) => {
    const profile = await services().api.openInvite(entry);
    setEntering(false);
    form.reset();
    navigation.navigate('MemberProfile', profile);
  });

  return (
    <>
      <PillButton
        kind="plain"
        label="I have a code"
        onPress={() => setEntering(true)}
      />
      {entering && (
        <Sheet
          title="Open an invite"
          onClose={() => setEntering(false)}
          footer={
            <PillButton
              label="Open profile"
              busy={open.busy}
              onPress={open.run}
            />
          }
        >
          <BoundTextField
            control={form.control}
            name="code"
            label="Code or link"
            placeholder="XXXX-XXXX-XXXX"
            hint="You can paste the whole message."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => open.run()}
          />
        </Sheet>
      )}
    </>
  );
}
