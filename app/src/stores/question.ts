import { create } from 'zustand';

export interface Answer<T> {
  label: string;
  value: T;
  look?: 'primary' | 'danger';
}

export interface Question<T> {
  title: string;
  message?: string;
  answers: Answer<T>[];
  /** The label of the way out. */
  dismiss?: string;
}

interface OpenQuestion extends Question<unknown> {
  choose(index?: number): void;
}

export const useQuestion = create<{ open?: OpenQuestion }>(() => ({}));

export const dismissQuestion = () => useQuestion.getState().open?.choose();

/** Shows a dialog. Resolves with the chosen value, or undefined when dismissed. */
export function ask<T>(question: Question<T>): Promise<T | undefined> {
  dismissQuestion();
  return new Promise(resolve => {
    function choose(index = -1) {
      useQuestion.setState({ open: undefined });
      resolve(question.answers[index]?.value);
    }
    useQuestion.setState({ open: { ...question, choose } });
  });
}

/** Asks before something that can't be undone. */
export async function confirmLoss({
  action,
  ...question
}: Omit<Question<true>, 'answers'> & { action: string }) {
  const answers = [{ label: action, value: true, look: 'danger' as const }];
  return (await ask({ ...question, answers })) ?? false;
}
