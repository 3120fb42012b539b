import type { ClassTemplate } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Screen, toast } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { useLeaveGuard } from '../../components/form';
import { ClassFields } from '../../components/schedule/ClassFields';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { atPlace, offerMessage } from '../../components/schedule/tellBooked';
import { useClassForm } from '../../components/schedule/useClassForm';
import { allOf } from '../../data/cache';
import { useClass, useClasses } from '../../data/classes';
import { useTerm, useTerms } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { formatWallTime, weekdayName } from '../../utils/format';
import { NewClassForm } from './NewClassForm';

const AFFECTS_CLIENTS = ['weekday', 'start_time', 'location'] as const;

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { t } = useTranslation();
  const { classId, termId } = route.params ?? {};
  const template = useClass(classId);
  const plan = allOf({ terms: useTerms(), classes: useClasses() });
  return classId === undefined ? (
    <ReadScreen title={t('classes.add')} read={plan}>
      {(loaded) => <NewClassForm {...loaded} termId={termId} />}
    </ReadScreen>
  ) : (
    <ReadScreen title={t('classes.edit')} read={template}>
      {(loaded) => <EditClassForm template={loaded} />}
    </ReadScreen>
  );
}

function EditClassForm({ template }: { template: ClassTemplate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const term = useTerm(template.term_id).data;
  const editing = useClassForm(template);
  useLeaveGuard(editing.form);

  const save = editing.form.submit(async (values) => {
    const saved = await editing.save(template.term_id, values);
    if (saved === undefined) return;
    navigation.goBack();
    const title = t('classes.saved');
    if (term?.status !== 'active' || AFFECTS_CLIENTS.every((key) => saved[key] === template[key])) {
      toast({ message: title });
      return;
    }
    void offerMessage({
      title,
      count: saved.enrolled_count,
      audience: { type: 'class', id: saved.id },
      body: t('classes.changedBody', {
        name: saved.name,
        weekday: weekdayName(saved.weekday),
        time: formatWallTime(saved.start_time),
        place: atPlace(saved.location),
      }),
    });
  });

  return (
    <Screen
      title={t('classes.edit')}
      subtitle={term?.name}
      footer={
        <OnlineButton kind="main" label={t('common.save')} busy={editing.busy} onPress={save} />
      }
    >
      {template.generated && <Notice message={t('classes.editNotice')} />}
      <ClassFields editing={editing} term={term} />
    </Screen>
  );
}
