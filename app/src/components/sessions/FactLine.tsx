import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { AppText, Column, Icon, type IconName, Row } from '../ui';

interface Props {
  icon: IconName;
  color?: ColorName;
  text: string;
  detail?: string;
}

export function FactLine({
  icon,
  color = 'accent',
  text,
  detail,
}: Props): ReactElement {
  return (
    <Row>
      <Icon name={icon} color={color} />
      <Column grow>
        <AppText>{text}</AppText>
        {!!detail && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
