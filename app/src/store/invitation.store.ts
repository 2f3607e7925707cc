import type { Invitation } from '@pindocket/contract';
import { create } from 'zustand';

/** An invitation that a link has brought, until Register has taken it. */
export const useInvitationStore = create<{ invitation?: Invitation }>(() => ({}));
