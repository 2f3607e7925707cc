import { type RouteObject, createBrowserRouter } from 'react-router';
import { DeadEndScreen } from '@/screens/DeadEndScreen';
import { AdminGate } from './AdminGate';
import { SessionGate } from './SessionGate';
import { Shell } from './Shell';

const administration: RouteObject[] = [];

const screens: RouteObject[] = [
  { Component: AdminGate, children: administration },
  { path: '*', Component: DeadEndScreen },
];

export const router = createBrowserRouter([
  {
    Component: SessionGate,
    ErrorBoundary: DeadEndScreen,
    children: [
      { Component: Shell, children: [{ ErrorBoundary: DeadEndScreen, children: screens }] },
    ],
  },
]);
