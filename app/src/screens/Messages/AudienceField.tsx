import { type Audience, audienceTypes } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Checklist,
  ChoiceField,
  FieldFrame,
  Segments,
  Sheet,
} from '../../components/common';
import { PickerBox } from '../../components/common/fields/PickerBox';
import { useAudienceOptions } from './useAudienceOptions';

interface Props {
  type: Audience['type'];
  onChangeType: (type: Audience['type']) => void;
  value: Audience | undefined;
  onChange: (audience: Audience) => void;
  invalid: boolean;
}

function keysOf(audience: Audience | undefined): string[] {
  if (audience === undefined) return [];
  if (audience.type === 'manual') return audience.client_ids;
  return [audience.type === 'tag' ? audience.tag : audience.id];
}

export function AudienceField(props: Props): ReactElement {
  const { type, value, onChange } = props;
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const options = useAudienceOptions(value)[type];
  const chosen = keysOf(value?.type === type ? value : undefined);
  const none = options.length === 0;
  const frame = {
    label: t(`messages.audiences.${type}`),
    hint: none ? t('messages.nothingToChoose') : undefined,
    error: props.invalid ? t('messages.chooseAudience') : undefined,
    disabled: none,
  };
  const only = chosen.length === 1 ? options.find((each) => each.value === chosen[0]) : undefined;
  const close = (): void => setPicking(false);

  return (
    <>
      <FieldFrame label={t('messages.audience')}>
        <Segments
          label={t('messages.audience')}
          options={audienceTypes.map((each) => ({
            value: each,
            label: t(`messages.audiences.${each}`),
          }))}
          value={type}
          onChange={props.onChangeType}
        />
      </FieldFrame>
      {type === 'manual' ? (
        <PickerBox
          {...frame}
          glyph="chevronDown"
          text={
            only?.label ??
            (chosen.length > 0 ? t('messages.clients', { count: chosen.length }) : undefined)
          }
          placeholder={t('common.choose')}
          onPress={() => setPicking(true)}
        />
      ) : (
        <ChoiceField
          {...frame}
          options={options}
          value={chosen[0] ?? null}
          onChange={(key) => onChange(type === 'tag' ? { type, tag: key } : { type, id: key })}
        />
      )}
      <Sheet
        tall
        visible={picking}
        title={frame.label}
        onClose={close}
        footer={<ActionButton label={t('common.done')} onPress={close} />}
      >
        <Checklist
          label={t('messages.searchClients')}
          options={options}
          value={chosen}
          onChange={(client_ids) => onChange({ type: 'manual', client_ids })}
        />
      </Sheet>
    </>
  );
}
