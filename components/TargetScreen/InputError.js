import {
  MAX_LABEL_LENGTH,
  MAX_TARGET,
  MIN_TARGET,
} from "../../constants/limits";
import { useLocale } from "../../hooks/shared/useLocale";
import { FieldError } from "../../ui/FieldError";

const LIMITS = {
  min: MIN_TARGET,
  max: MAX_TARGET,
  maxLength: MAX_LABEL_LENGTH,
};

/** Shows the `error` of `parseTarget` or `parseLabel`, if there is one. */
export function InputError({ error }) {
  const { t } = useLocale();
  return error ? (
    <FieldError message={t(`inputError.${error}`, LIMITS)} />
  ) : null;
}
