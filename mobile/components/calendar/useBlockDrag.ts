import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSettings } from '../../contexts/SettingsContext';
import { useAppointmentActions } from '../../hooks/useAppointmentActions';
import { getDragStepMinutes, snapDragPosition, type GridPosition, type SnapGrid } from '../../lib/domain/blockDrag';
import { getFirstSlotMinute, setMinuteOfDay } from '../../lib/domain/slots';
import { reportSaveFailure } from '../../lib/stores/toastStore';
import { playImpactHaptic } from '../../utils/haptics';
import type { Block, GridMetrics } from './gridMetrics';

const LONG_PRESS_MS = 350;

/** The state of a drag on the UI thread. */
export interface Drag {
  snapGrid: SnapGrid;
  /** How far the block has moved within the page, by the finger and by scrolling. */
  distance: SharedValue<{ x: number; y: number }>;
  /** The page coordinate at which the drag started; null once the finger has lifted. */
  dragStartY: SharedValue<number | null>;
}

interface BlockDragOptions {
  days: Date[];
  blocks: Block[];
  metrics: GridMetrics;
  onDraggingChange(isDragging: boolean): void;
}

interface BlockDrag {
  /** For the whole page: one recognizer per block would slow down every change of week. */
  gesture: PanGesture;
  /** Remains set after the drop, until the move is saved or declined. */
  draggedBlock: Block | null;
  drag: Drag;
}

function findDraggableBlock(blocks: Block[], { x, y }: { x: number; y: number }): Block | undefined {
  'worklet';
  return blocks.find(({ isDraggable, frame: { left, top, width, height } }) => {
    return isDraggable && x >= left && x <= left + width && y >= top && y <= top + height;
  });
}

/** Reschedules an appointment by a long press and a drag. */
export function useBlockDrag({ days, blocks, metrics, onDraggingChange }: BlockDragOptions): BlockDrag {
  const settings = useSettings();
  const { moveAppointment } = useAppointmentActions();
  const [draggedBlock, setDraggedBlock] = useState<Block | null>(null);
  const touchedBlock = useSharedValue<Block | undefined>(undefined);
  const distance = useSharedValue({ x: 0, y: 0 });
  const dragStartY = useSharedValue<number | null>(null);
  const snapGrid = {
    dayWidth: metrics.dayWidth,
    minuteHeight: metrics.minuteHeight,
    stepMinutes: getDragStepMinutes(settings.slotMinutes),
    firstSlotMinutes: days.map((day) => getFirstSlotMinute(settings, day)),
  };

  function startDrag(block: Block): void {
    playImpactHaptic();
    setDraggedBlock(block);
    onDraggingChange(true);
  }

  async function dropBlock({ appointment, position }: Block, target: GridPosition): Promise<void> {
    const day = days[target.dayIndex];
    const hasMoved = target.dayIndex !== position.dayIndex || target.minute !== position.minute;
    if (day && hasMoved)
      await moveAppointment(appointment, setMinuteOfDay(day, target.minute)).catch(reportSaveFailure);
    setDraggedBlock(null);
    onDraggingChange(false);
  }

  const gesture = Gesture.Pan()
    .withTestId('block-drag')
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onTouchesDown(({ allTouches: [touch], numberOfTouches }, stateManager) => {
      'worklet';
      if (!touch || numberOfTouches > 1) return;
      touchedBlock.set(findDraggableBlock(blocks, touch));
      if (!touchedBlock.get()) stateManager.fail();
    })
    .onStart(({ y }) => {
      'worklet';
      const block = touchedBlock.get();
      if (!block) return;
      distance.set({ x: 0, y: 0 });
      dragStartY.set(y);
      scheduleOnRN(startDrag, block);
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      distance.set({ x: distance.get().x + changeX, y: distance.get().y + changeY });
    })
    .onEnd((_event, isReleased) => {
      'worklet';
      const block = touchedBlock.get();
      if (!block) return;
      dragStartY.set(null);
      const target = isReleased ? snapDragPosition(block.position, distance.get(), snapGrid) : block.position;
      scheduleOnRN(dropBlock, block, target);
    });

  return { gesture, draggedBlock, drag: { snapGrid, distance, dragStartY } };
}
