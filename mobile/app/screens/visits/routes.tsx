import type { ReactNode } from 'react';
import type { PhotoPair } from '../../../lib/domain/comparison';
import type { ReportDraft } from '../../../lib/domain/reportDraft';
import { getTargetId, type ReportTarget } from '../../../lib/repositories/openReportDraft';
import { Stack } from '../../navigation/stack';
import { ComparisonShareScreen } from './ComparisonShareScreen';
import { FramingCameraScreen } from './FramingCameraScreen';
import { PhotoComparisonScreen } from './PhotoComparisonScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { VisitReportEditorScreen } from './VisitReportEditorScreen';
import { VisitReportScreen } from './VisitReportScreen';

export type VisitParamList = {
  VisitReport: { reportId: string };
  VisitReportEditor: ReportTarget;
  /** The draft is passed by value, because one without changes is not stored. */
  FramingCamera: { draft: ReportDraft };
  PhotoViewer: { clientId: string; photoId: string };
  PhotoComparison: { clientId: string };
  ComparisonShare: { clientId: string; photoIds: PhotoPair<string> };
};

/** From iOS 26 a swipe anywhere goes back by default, which would compete with dragging a photo. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export const visitRoutes: ReactNode = (
  <>
    <Stack.Screen name="VisitReport" component={VisitReportScreen} />
    <Stack.Screen
      name="VisitReportEditor"
      component={VisitReportEditorScreen}
      getId={({ params }) => getTargetId(params)}
    />
    <Stack.Screen name="FramingCamera" component={FramingCameraScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={EDGE_SWIPE_OPTIONS} />
    <Stack.Screen name="PhotoComparison" component={PhotoComparisonScreen} options={EDGE_SWIPE_OPTIONS} />
    <Stack.Screen name="ComparisonShare" component={ComparisonShareScreen} options={EDGE_SWIPE_OPTIONS} />
  </>
);
