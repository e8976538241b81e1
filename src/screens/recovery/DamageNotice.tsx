// Tells the learner that stored data was repaired, or what could not be restored.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { useMessages } from '../../i18n/useMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { damageAcknowledged } from '../../store/slices';

/** An overlay and not a sheet: damage can be found while a sheet is open, and iOS shows one at a time. */
export function DamageNotice(): ReactElement | null {
  const { recovery } = useMessages();
  const dispatch = useAppDispatch();
  const damages = useAppSelector(state => state.damages);
  if (damages.length === 0) return null;

  const losses = damages.filter(damage => damage !== 'repaired');
  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <ScreenLayout
        title="Zilu"
        footer={
          <ActionButton
            label={recovery.acknowledge}
            onPress={() => dispatch(damageAcknowledged())}
          />
        }
      >
        {losses.length === 0 ? (
          <EmptyState
            icon="checkCircle"
            title={recovery.repairedTitle}
            message={recovery.repairedMessage}
          />
        ) : (
          <EmptyState icon="warning" title={recovery.lostTitle} message={recovery.lostMessage}>
            {losses.map(loss => (
              <StyledText key={loss} className="rounded-xl bg-sunken p-3">
                {recovery.losses[loss]}
              </StyledText>
            ))}
          </EmptyState>
        )}
      </ScreenLayout>
    </View>
  );
}
