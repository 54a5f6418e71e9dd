import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';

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
    <Row style={styles.line}>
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

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
});
