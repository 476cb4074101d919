import { useController, useForm } from "react-hook-form";

import { parseLabel, parseTarget } from "../../counter/input";
import { useLocale } from "../shared/useLocale";
import { useActions, useAppStore } from "../shared/useRuntime";

function useField(control, name, parseText) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text) => parseText(text).error },
  });
  return {
    text: field.value,
    error: fieldState.error?.message,
    changeText: field.onChange,
  };
}

/** Edits `preset`, or creates one if it is null. */
export function usePresetForm(preset, onSaved) {
  const { formatNumber } = useLocale();
  const { createPreset, updatePreset } = useActions();
  const currentTarget = useAppStore("counter", (counter) => counter.target);
  const { control, handleSubmit, formState } = useForm({
    mode: "onChange",
    defaultValues: {
      label: preset?.label ?? "",
      target: formatNumber(preset?.target ?? currentTarget),
    },
  });
  const labelField = useField(control, "label", parseLabel);
  const targetField = useField(control, "target", parseTarget);

  const submitForm = handleSubmit(({ label, target }) => {
    const values = {
      label: parseLabel(label).value,
      target: parseTarget(target).value,
    };
    if (preset) updatePreset({ id: preset.id, ...values });
    else createPreset(values);
    onSaved();
  });

  const { isDirty, isSubmitting } = formState;
  return { labelField, targetField, isDirty, isSubmitting, submitForm };
}
