import { InboxListener } from './InboxListener';
import { NotifierListener } from './NotifierListener';

export function TalkListeners() {
  return (
    <>
      <InboxListener />
      <NotifierListener />
    </>
  );
}
