import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Screen } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { useLeaveGuard } from '../../components/editing';
import { ClassFields } from '../../components/schedule/ClassFields';
import { NewcomerFields } from '../../components/schedule/NewcomerFields';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useClassForm } from '../../components/schedule/useClassForm';
import { allOf } from '../../data/cache';
import { useClass, useClasses } from '../../data/classes';
import { useTerm, useTerms } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { NewClassForm } from './NewClassForm';
import { type SavedClass, useClassChange } from './useClassChange';

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { classId, termId } = route.params ?? {};
  return classId === undefined ? <AddClass termId={termId} /> : <EditClass classId={classId} />;
}

function AddClass({ termId }: { termId?: string }): ReactElement {
  const { t } = useTranslation();
  const plan = allOf({ terms: useTerms(), classes: useClasses() });
  return (
    <ReadScreen title={t('classes.add')} read={plan}>
      {(loaded) => <NewClassForm {...loaded} termId={termId} />}
    </ReadScreen>
  );
}

function EditClass({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const template = useClass(classId);
  const read = allOf({
    template,
    term: useTerm(template.data?.term_id),
  });
  return (
    <ReadScreen title={t('classes.edit')} read={read}>
      {(loaded) => <EditClassForm {...loaded} />}
    </ReadScreen>
  );
}

function EditClassForm(saved: SavedClass): ReactElement {
  const { t } = useTranslation();
  const { template, term } = saved;
  const editing = useClassForm(template);
  const save = editing.form.submit(useClassChange(saved, editing));
  useLeaveGuard(editing.form);

  return (
    <Screen
      title={t('classes.edit')}
      subtitle={term.name}
      footer={
        <OnlineButton kind="main" label={t('common.save')} busy={editing.busy} onPress={save} />
      }
    >
      {term.status === 'draft' && template.enrolled_count > 0 ? (
        <Notice message={t('classes.draftNotice')} />
      ) : (
        template.generated && !template.date && <Notice message={t('classes.editNotice')} />
      )}
      <ClassFields editing={editing} term={term} />
      <NewcomerFields form={editing.form} />
    </Screen>
  );
}
