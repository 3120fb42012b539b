import { classColour, type ClassTemplate } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { layout, StripeRow, Txt } from '../../components/common';
import { AccentGradient } from '../../components/common/art/AccentGradient';
import { useStudio } from '../../data/sign-in';
import { useStudioPhoto } from '../../data/studio-photo';
import { corner, space, useLook, useTextRoom } from '../../theme';
import { formatSlot } from '../../utils/classes';
import { dotted } from '../../utils/format';

const PHOTO_SIDE = 64;

/** The page's banner and one of its classes, which follow each edit even while it is switched off. */
export function PagePreview({ sample }: { sample?: ClassTemplate }): ReactElement {
  const { t } = useTranslation();
  const { name, about } = useStudio();
  const photo = useStudioPhoto().data?.data_url;
  const { palette } = useLook();
  const { cramped } = useTextRoom();
  return (
    <View style={[styles.frame, { borderColor: palette.border, backgroundColor: palette.raised }]}>
      <Txt centred variant="label" tone="secondary">
        {t('publishing.preview')}
      </Txt>
      <View style={styles.banner}>
        <AccentGradient radius={corner.row} />
        <View style={cramped ? styles.stack : layout.row}>
          {photo ? (
            <Image
              accessible
              aria-label={t('publishing.photo.title')}
              source={{ uri: photo }}
              style={styles.photo}
            />
          ) : null}
          <View style={!cramped && layout.fill}>
            <Txt variant="label" tone="onAccent">
              {t('publishing.poster.kicker')}
            </Txt>
            <Txt variant="title" tone="onAccent">
              {name}
            </Txt>
          </View>
        </View>
        {about ? (
          <Txt variant="detail" tone="onAccent">
            {about}
          </Txt>
        ) : null}
      </View>
      {sample && (
        <StripeRow
          stripe={classColour(sample.name)}
          title={sample.name}
          detail={dotted(formatSlot(sample), sample.location, sample.address)}
        >
          {sample.description ? (
            <Txt variant="detail" tone="secondary">
              {sample.description}
            </Txt>
          ) : null}
        </StripeRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, padding: space.sm, borderWidth: 1, borderRadius: corner.banner },
  banner: { gap: space.md, padding: space.lg },
  stack: { gap: space.sm },
  photo: { width: PHOTO_SIDE, height: PHOTO_SIDE, borderRadius: corner.card },
});
