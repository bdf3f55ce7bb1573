import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useStore';
import { openStartSheet } from '../../store/usageWindow/windowThunks';

export function HomeActions({ isWindowRunning }: { isWindowRunning: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('home.start')}
      icon={isWindowRunning ? 'play-outline' : 'play'}
      variant={isWindowRunning ? 'secondary' : 'primary'}
      onPress={() => dispatch(openStartSheet())}
    />
  );
}
