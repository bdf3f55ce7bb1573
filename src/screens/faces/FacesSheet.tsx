import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAT_POSES } from '../../components/bat/batJoints';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/sheet/Sheet';
import { FACE_IDS } from '../../domain/settings/faceIds';
import type { BatPose } from '../../domain/usageWindow/windowState';
import { FaceTile } from './FaceTile';

export function FacesSheet() {
  const { t } = useTranslation();
  const [pose, setPose] = useState<BatPose>('awake');
  return (
    <Sheet title={t('faces.title')}>
      <SegmentedControl
        label={t('faces.previewPose')}
        values={BAT_POSES}
        selectedValue={pose}
        getLabel={value => t(`home.pose.${value}`)}
        onChange={setPose}
      />
      <View role="radiogroup" aria-label={t('faces.title')} style={styles.grid}>
        {FACE_IDS.map(faceId => (
          <FaceTile key={faceId} faceId={faceId} pose={pose} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
