import { useNavigation } from '@react-navigation/native';
import type { ReportTarget } from '../lib/repositories/openReportDraft';

/** Returns to the editor of `target` if one is open: two forms on one draft would overwrite each other. */
export function useOpenReportEditor(): (target: ReportTarget) => void {
  const navigation = useNavigation();
  return (target) => navigation.navigate('VisitReportEditor', target, { pop: true });
}
