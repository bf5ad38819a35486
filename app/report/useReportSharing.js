import { useRef, useState } from 'react';

import { buildReportHtml } from '@/domain/report/buildReportHtml';
import { getPageLayout, getReportFileName } from '@/domain/report/reportFile';
import { useFormatter, useLocale, useSettings } from '@/hooks/useEnvironment';
import { useRepositoryTask } from '@/hooks/useRepositoryTask';
import { useServices } from '@/hooks/useServices';

import { loadReport } from './loadReport';
import { loadReportCsv } from './loadReportCsv';

/**
 * shareReport(format) builds a 'pdf' or 'csv' report for params and opens the share sheet. After
 * cancelSharing(), a report that is still being read is not shared.
 */
export function useReportSharing({ params, channel, onShared }) {
  const { files, printer } = useServices();
  const formatter = useFormatter();
  const settings = useSettings();
  const { languageTag, decimalSeparator } = useLocale();
  const { runTask, progress } = useRepositoryTask();
  const [{ pendingFormat, hasFailed }, setStatus] = useState({});
  const isCancelledRef = useRef(false);

  async function sharePdf(repository, fileName) {
    const report = await loadReport(repository, params);
    if (isCancelledRef.current) return;
    const page = getPageLayout(languageTag);
    const html = buildReportHtml(report, { formatter, settings, page });
    await printer.sharePdf({ fileName, html, page });
  }

  async function shareCsv(repository, fileName, onProgress) {
    const options = { currency: settings.currency, decimalSeparator, onProgress };
    const text = await loadReportCsv(repository, params, options);
    if (isCancelledRef.current) return;
    await files.shareText({ fileName, mimeType: 'text/csv', text });
  }

  async function shareReport(format) {
    const { error } = await runTask(async (repository, onProgress) => {
      setStatus({ pendingFormat: format });
      const share = format === 'pdf' ? sharePdf : shareCsv;
      await share(repository, getReportFileName({ channel, ...params }, format), onProgress);
      if (!isCancelledRef.current) onShared();
    });
    if (error) setStatus({ hasFailed: true });
  }

  function cancelSharing() {
    isCancelledRef.current = true;
  }

  return { shareReport, cancelSharing, pendingFormat, progress, hasFailed };
}
