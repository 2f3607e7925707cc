import type { Stores } from '../stores';

export type CommitHooks = Pick<Stores, 'beforeCommit' | 'afterCommit'>;

export const NO_TRANSACTION: CommitHooks = {
  beforeCommit: (step) => step(),
  afterCommit: (effect) => effect(),
};

/** Collects what one transaction leaves for its end. */
export function commitHooks() {
  const steps: (() => Promise<void>)[] = [];
  const effects: (() => void)[] = [];
  const hooks: CommitHooks = {
    beforeCommit: async (step) => void steps.push(step),
    afterCommit: (effect) => effects.push(effect),
  };
  return {
    hooks,
    runLastSteps: async () => {
      for (const step of steps) await step();
    },
    runEffects: () => effects.forEach((effect) => effect()),
  };
}
