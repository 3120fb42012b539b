import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCropper } from '../../components/clients/PhotoCropper';
import { ActionButton, Screen } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { useNavigation } from '../../navigation/use-navigation';
import type { Photo } from '../../services/camera';
import { type Crop, WHOLE_PHOTO } from '../../utils/crop';

interface Props {
  photo: Photo;
  reading: boolean;
  onRead: (crop: Crop) => void;
  onRetake: () => void;
}

export function CropStep({ photo, reading, onRead, onRetake }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [crop, setCrop] = useState(WHOLE_PHOTO);

  // On iOS, dragging a left corner inwards is also the swipe that goes back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  const buttons = (
    <>
      <OnlineButton
        kind="main"
        label={t(reading ? 'intake.scan.reading' : 'intake.scan.read')}
        busy={reading}
        onPress={() => onRead(crop)}
      />
      <ActionButton
        kind="quiet"
        compact
        label={t('intake.scan.retake')}
        disabled={reading}
        onPress={onRetake}
      />
    </>
  );
  return (
    <Screen
      title={t('intake.scan.cropTitle')}
      subtitle={t('intake.scan.cropHint')}
      scroll={false}
      footer={buttons}
    >
      <PhotoCropper photo={photo} crop={crop} onChange={setCrop} />
    </Screen>
  );
}
