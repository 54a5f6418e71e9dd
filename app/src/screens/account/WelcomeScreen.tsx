import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SOCIAL_PROVIDERS } from '@repfellow/contract';
import { Image } from 'expo-image';

import leftPartner from '../../../assets/welcome-left.png';
import rightPartner from '../../../assets/welcome-right.png';
import { Screen } from '../../components/layout';
import { AppText, Column, Icon, PillButton, Row } from '../../components/ui';
import type { GuestScreenProps } from '../../navigation/guestRoutes';
import { corners, palette, space } from '../../theme';
import { ProviderButton } from './ProviderButton';

export function WelcomeScreen({
  navigation,
}: GuestScreenProps<'Welcome'>): ReactElement {
  return (
    <Screen>
      <Column gap="sm" style={styles.hero}>
        <Partners />
        <AppText role="heading" variant="hero" center>
          Repfellow
        </AppText>
        <AppText variant="heading" color="muted" center style={styles.promise}>
          Find a training partner{'\n'}who shows up.
        </AppText>
      </Column>
      <Column gap="sm">
        {SOCIAL_PROVIDERS.map((provider) => (
          <ProviderButton key={provider} provider={provider} />
        ))}
        <PillButton
          label="Sign up with email"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Row wrap style={styles.signIn}>
          <AppText color="muted">Already a member?</AppText>
          <PillButton
            kind="link"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Row>
      </Column>
    </Screen>
  );
}

function Partners(): ReactElement {
  return (
    <Row aria-hidden gap="xl" style={styles.partners}>
      <Image alt="" source={leftPartner} style={styles.portrait} />
      <Image alt="" source={rightPartner} style={styles.portrait} />
      <View style={styles.link}>
        <Icon name="barbell" size={30} color="onAccent" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center' },
  partners: { justifyContent: 'center', marginBottom: space.md },
  portrait: { width: 124, height: 124, borderRadius: corners.pill },
  link: {
    position: 'absolute',
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: palette.accent,
  },
  promise: { fontWeight: '400' },
  signIn: { gap: 0, justifyContent: 'center' },
});
