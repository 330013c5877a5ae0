import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { FormLayout } from '../ui/FormLayout';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const SMALL_SCREEN_MAX_HEIGHT = 700;

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens that precede the tabs. */
export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactNode {
  const isSmallScreen = useWindowDimensions().height <= SMALL_SCREEN_MAX_HEIGHT;
  return (
    <Screen>
      <FormLayout>
        <View style={[styles.content, isSmallScreen && styles.smallScreenContent]}>
          <Logo size={isSmallScreen ? 56 : 84} />
          <View style={styles.heading}>
            <Text variant="overline" color="accent">
              Dermafolio
            </Text>
            <Text role="heading" variant={isSmallScreen ? 'title' : 'display'}>
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </View>
          <View style={styles.form}>{children}</View>
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: 3 * spacing.xxl, paddingHorizontal: spacing.sm },
  smallScreenContent: { gap: spacing.lg, paddingTop: spacing.xl },
  heading: { gap: spacing.sm },
  form: { gap: spacing.lg },
});
