import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { useSessionStore } from './session.store';

export interface Question<Answer> {
  title: string;
  message?: string;
  /** The first is the main button. */
  options: { value: Answer; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  answer: (value?: unknown) => void;
}

export const useDialogStore = create<{ question?: OpenQuestion }>(() => ({}));

/** Resolves with the chosen option's value, or with `undefined` on Cancel. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  Keyboard.dismiss();
  useDialogStore.getState().question?.answer();
  return new Promise((resolve) => {
    const answer = (value?: unknown) => {
      useDialogStore.setState({ question: undefined });
      resolve(value as Answer | undefined);
    };
    useDialogStore.setState({ question: { ...question, answer } });
  });
}

// A question may name an item, so it must not stay open over Register.
useSessionStore.subscribe(() => useDialogStore.getState().question?.answer());
