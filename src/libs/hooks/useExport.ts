import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportOptions } from '../../store/actions/exportActions';
import { useAction } from './useAction';
import { useActions } from './useAppStore';

interface DataExport {
  exportData: (options: ExportOptions) => void;
  isExporting: boolean;
  /** Why the last export was refused for its size. */
  errorMessage: string | null;
}

export function useExport(): DataExport {
  const { t } = useTranslation('transfer');
  const actions = useActions();
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const exportData = useAction(async (options: ExportOptions) => {
    setErrorMessage(null);
    setIsExporting(true);
    const result = await actions.exportData(options).finally(() => setIsExporting(false));
    setErrorMessage(result.ok ? null : t(`export.${result.error}`));
  }, t('export.failed'));

  return { exportData, isExporting, errorMessage };
}
