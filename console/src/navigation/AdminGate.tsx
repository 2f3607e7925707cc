import { Outlet } from 'react-router';
import { useSession } from '@/hooks/useSession';
import { DeadEndScreen } from '@/screens/DeadEndScreen';

export function AdminGate() {
  return useSession().user.admin ? <Outlet /> : <DeadEndScreen />;
}
