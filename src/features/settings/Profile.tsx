import { useWindowDimensions } from 'react-native';

import type { User } from '@/api';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { describeMembership } from './describeMembership';

const minHeightForCentredLayout = 700;

/** The content of the Settings header band, which does not scroll. */
export function Profile({ user, compact }: { user: User; compact: boolean }) {
  const { height } = useWindowDimensions();
  const isCentred = !compact && height >= minHeightForCentredLayout;
  const align = isCentred ? 'center' : undefined;

  const details = (
    <Stack gap="none" fill={!isCentred}>
      <Text
        role="heading"
        variant={isCentred ? 'title' : 'heading'}
        align={align}
        numberOfLines={2}
      >
        {user.displayName}
      </Text>
      <Text color="headerMuted" align={align} numberOfLines={isCentred ? 2 : 1}>
        {describeMembership(user)}
      </Text>
      <Text color="headerMuted" align={align} numberOfLines={1} ellipsizeMode="middle">
        {user.email}
      </Text>
    </Stack>
  );

  return isCentred ? (
    <Stack gap="sm">
      <Row justify="center">
        <Avatar name={user.displayName} profile />
      </Row>
      {details}
    </Stack>
  ) : (
    <Row>
      <Avatar
        name={user.displayName}
        tone="primary"
        profile={height >= minHeightForCentredLayout}
      />
      {details}
    </Row>
  );
}
