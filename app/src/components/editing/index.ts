export { FormPassword } from './FormPassword';
export {
  FormChoice,
  FormDate,
  FormDates,
  FormSwitch,
  FormTags,
  FormTime,
  FormWeekday,
} from './picked-fields';
export { FormMoney, FormNumber, FormText } from './typed-fields';
export { useField } from './use-field';
export { useGuardedClose } from './use-guarded-close';
export { useLeaveGuard } from './use-leave-guard';
export { useZodForm, type ZodForm } from './use-zod-form';
