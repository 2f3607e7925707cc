import { type RouteObject, createBrowserRouter } from 'react-router';
import { DeadEndScreen } from '@/screens/DeadEndScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { ItemScreen } from '@/screens/item/ItemScreen';
import { NewItemScreen } from '@/screens/item/NewItemScreen';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { DevicesScreen } from '@/screens/people/DevicesScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PersonScreen } from '@/screens/people/PersonScreen';
import { PlansScreen } from '@/screens/plans/PlansScreen';
import { JobSheetsScreen } from '@/screens/print/JobSheetsScreen';
import { LabelsScreen } from '@/screens/print/LabelsScreen';
import { QrRoutesScreen } from '@/screens/qrRoutes/QrRoutesScreen';
import { RecordsScreen } from '@/screens/records/RecordsScreen';
import { RoleScreen } from '@/screens/roles/RoleScreen';
import { RolesScreen } from '@/screens/roles/RolesScreen';
import { ScheduleScreen } from '@/screens/schedules/ScheduleScreen';
import { SchedulesScreen } from '@/screens/schedules/SchedulesScreen';
import { ServiceScreen } from '@/screens/services/ServiceScreen';
import { ServicesScreen } from '@/screens/services/ServicesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { Themed } from '@/theme/Themed';
import { AdminGate } from './AdminGate';
import { SessionGate } from './SessionGate';
import { Shell } from './Shell';

type Screen = RouteObject['Component'];

const listAndForm = (path: string, List: Screen, Form: Screen): RouteObject[] => [
  { path, Component: List },
  { path: `${path}/new`, Component: Form },
  { path: `${path}/:id/edit`, Component: Form },
];

const administration: RouteObject[] = [
  ...listAndForm('people', PeopleScreen, PersonScreen),
  ...listAndForm('roles', RolesScreen, RoleScreen),
  ...listAndForm('services', ServicesScreen, ServiceScreen),
  ...listAndForm('schedules', SchedulesScreen, ScheduleScreen),
  { path: 'devices', Component: DevicesScreen },
  { path: 'import', Component: ImportScreen },
  { path: 'messages', Component: MessagesScreen },
  { path: 'plans', Component: PlansScreen },
  { path: 'qr-routes', Component: QrRoutesScreen },
  { path: 'settings', Component: SettingsScreen },
];

const screens: RouteObject[] = [
  { index: true, Component: OverviewScreen },
  { path: 'records/:serviceId', Component: RecordsScreen },
  { path: 'records/:serviceId/new', Component: NewItemScreen },
  { path: 'records/:serviceId/:id', Component: ItemScreen },
  { Component: AdminGate, children: administration },
  { path: '*', Component: DeadEndScreen },
];

export const router = createBrowserRouter([
  {
    element: (
      <Themed>
        <SessionGate />
      </Themed>
    ),
    errorElement: (
      <Themed>
        <DeadEndScreen />
      </Themed>
    ),
    children: [
      { Component: Shell, children: [{ ErrorBoundary: DeadEndScreen, children: screens }] },
      { path: 'print/:serviceId/sheets', Component: JobSheetsScreen },
      { path: 'print/:serviceId/labels', Component: LabelsScreen },
    ],
  },
]);
