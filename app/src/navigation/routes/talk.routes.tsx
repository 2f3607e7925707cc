import { ChecklistScreen } from '@/screens/checklist/ChecklistScreen';
import { CommentsScreen } from '@/screens/comments/CommentsScreen';
import { ForwardScreen } from '@/screens/forward/ForwardScreen';
import { MessageScreen } from '@/screens/inbox/MessageScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';
import { Stack } from '../stack';

export type TalkRoutes = {
  Comments: { itemId: string };
  Checklist: { itemId: string };
  Team: { itemId: string };
  Forward: { itemId: string };
  Message: { messageId: string };
};

export const talkScreens = (
  <>
    <Stack.Screen name="Comments" component={CommentsScreen} />
    <Stack.Screen name="Checklist" component={ChecklistScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="Forward" component={ForwardScreen} />
    <Stack.Screen name="Message" component={MessageScreen} />
  </>
);
