import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportOptions } from '../../store/actions/exportActions';
import { useActions } from './useAppStore';
import { usePendingAction } from './usePendingAction';

interface DataExport {
  exportData: (options: ExportOptions) => void;
  isExporting: boolean;
  /** Why the last export was refused for its size. */
  errorMessage: string | null;
}

export function useExport(): DataExport {
  const { t } = useTranslation('transfer');
  const actions = useActions();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [exportData, isExporting] = usePendingAction(async (options: ExportOptions) => {
    setErrorMessage(null);
    const result = await actions.exportData(options);
    setErrorMessage(result.ok ? null : t(`export.${result.error}`));
  }, t('export.failed'));

  return { exportData, isExporting, errorMessage };
}
