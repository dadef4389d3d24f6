import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { parseBudgetField } from '../services/model/forms';
import type { Plan } from '../services/model/records';
import { useActions } from './useApp';
import { useErrorReporter } from './useErrorReporter';

export interface BudgetDraft {
  text: string;
  isInvalid: boolean;
  changeText: (text: string) => void;
  /** Stores valid typed text and resolves to the plan. If the write fails, the text stays. */
  commit: () => Promise<Plan>;
  /** Like `commit`, but reports a failure itself. */
  finishEditing: () => void;
  selectBudget: (budgetMinutes: number) => void;
  stepBudget: (deltaMinutes: number) => void;
}

/** Holds the plan's budget while it is being typed. */
export function useBudgetDraft(plan: Plan): BudgetDraft {
  const navigation = useNavigation();
  const actions = useActions();
  const reportError = useErrorReporter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const parsed = typedText === null ? null : parseBudgetField(typedText);

  /** Text typed during the write is newer than the write, so it stays. */
  function clearTypedText(): void {
    setTypedText((currentText) => (currentText === typedText ? null : currentText));
  }

  async function commit(): Promise<Plan> {
    if (!parsed?.ok) return plan;
    const savedPlan = await actions.setBudget(plan.id, parsed.value);
    clearTypedText();
    return savedPlan;
  }

  function finishEditing(): void {
    commit().catch(reportError);
  }

  // A field that is removed while it has focus gets no blur event.
  const handleLeave = useEffectEvent(finishEditing);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'RESET') handleLeave();
      }),
    [navigation],
  );

  return {
    text: typedText ?? String(plan.budgetMinutes),
    isInvalid: parsed?.ok === false,
    changeText: setTypedText,
    commit,
    finishEditing,
    selectBudget(budgetMinutes) {
      actions.setBudget(plan.id, budgetMinutes).then(clearTypedText, reportError);
    },
    stepBudget(deltaMinutes) {
      commit()
        .then(() => actions.adjustBudget(plan.id, deltaMinutes))
        .then(clearTypedText, reportError);
    },
  };
}
