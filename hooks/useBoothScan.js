import { formatError } from '../utils/formatting';
import {
  usePreviewInterviewMutation,
  useRecordInterviewMutation,
} from './interviews';
import useOutcomeFeedback from './useOutcomeFeedback';
import useRequireProfile from './useRequireProfile';

/**
 * The steps of a booth scan: `scanCode` loads the `preview`, then `confirmScan`
 * sends the profile and calls `onRecorded`. `error` ended the latest scan.
 */
export default function useBoothScan({ onRecorded }) {
  const previewMutation = usePreviewInterviewMutation();
  const recordMutation = useRecordInterviewMutation();
  const requireProfile = useRequireProfile();
  const reportOutcome = useOutcomeFeedback();
  const preview = previewMutation.data;

  const reportError = error => reportOutcome('error', formatError(error));

  function scanCode(code) {
    recordMutation.reset();
    requireProfile(() =>
      previewMutation.mutate(code, {
        onSuccess: ({ company, alreadyInterviewed }) =>
          reportOutcome(
            alreadyInterviewed ? 'warning' : 'success',
            company.name,
          ),
        onError: reportError,
      }),
    );
  }

  function confirmScan() {
    recordMutation.mutate(preview.request, {
      onSuccess: interview => {
        previewMutation.reset();
        onRecorded(interview);
      },
      onError: error => {
        // The preview stays open after a transient error, for a retry.
        if (error.isTransient) return;
        previewMutation.reset();
        reportError(error);
      },
    });
  }

  return {
    preview,
    recordMutation,
    isChecking: previewMutation.isPending,
    error: preview ? null : (previewMutation.error ?? recordMutation.error),
    scanCode,
    retryScan: () => scanCode(previewMutation.variables),
    confirmScan,
    cancelScan: previewMutation.reset,
  };
}
