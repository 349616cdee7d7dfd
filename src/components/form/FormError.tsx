import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

/** Shows and announces `message`. Renders nothing without one. */
export function FormError({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.icon}>
        <Icon name="error-warning-line" size={18} color="danger" />
      </View>
      <Text role="alert" color="danger">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 3 } });
