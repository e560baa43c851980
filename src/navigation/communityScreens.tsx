import { BookingListScreen } from '../screens/resident/community/facilities/BookingListScreen';
import { FacilityDetailScreen } from '../screens/resident/community/facilities/FacilityDetailScreen';
import { PostDetailScreen } from '../screens/resident/community/feed/PostDetailScreen';
import { PostEditorScreen } from '../screens/resident/community/feed/PostEditorScreen';
import { ImageViewerScreen } from '../screens/resident/community/ImageViewerScreen';
import { VoteDetailScreen } from '../screens/resident/community/votes/VoteDetailScreen';
import { BlockedUsersScreen } from '../screens/resident/settings/BlockedUsersScreen';
import { MemberListScreen } from '../screens/resident/settings/household/MemberListScreen';
import { NoticeDetailScreen } from '../screens/resident/settings/notices/NoticeDetailScreen';
import { NoticeListScreen } from '../screens/resident/settings/notices/NoticeListScreen';
import { NotificationSettingsScreen } from '../screens/resident/settings/NotificationSettingsScreen';
import { Stack } from './Stack';

export const communityScreens = (
  <>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="PostEditor" component={PostEditorScreen} />
    <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
    <Stack.Screen name="FacilityDetail" component={FacilityDetailScreen} />
    <Stack.Screen name="Bookings" component={BookingListScreen} />
    <Stack.Screen name="VoteDetail" component={VoteDetailScreen} />
    <Stack.Screen name="Notices" component={NoticeListScreen} />
    <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
    <Stack.Screen name="Members" component={MemberListScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </>
);
