import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { layout } from '../../components/kit/layout';
import { SectionHeader } from '../../components/kit/SectionHeader';
import { Spinner } from '../../components/kit/Spinner';
import { CsvPreview } from '../../components/previews/CsvPreview';
import { JsonPreview } from '../../components/previews/JsonPreview';
import { Screen } from '../../components/shell/Screen';
import { ScrollContent } from '../../components/shell/ScrollContent';
import { SPACING } from '../../config/theme';
import { useServices } from '../../hooks/useApp';
import { useFilePreview } from '../../hooks/useFilePreview';
import { useSharing } from '../../hooks/useSharing';
import { useTask } from '../../hooks/useTask';
import type { PdfViewerMessage } from '../../services/formats/pdfViewer/messages';
import { formatCount } from '../../services/model/display';
import type { ScreenProps } from '../navigation/routes';

export function FilePreviewScreen({ navigation, route }: ScreenProps<'FilePreview'>): ReactElement {
  const { file } = route.params;
  const { HtmlView } = useServices();
  const { shareFile } = useSharing();
  const [isPending, setIsPending] = useState(false);
  const runTask = useTask(setIsPending);
  const preview = useFilePreview(file);
  const [viewerMessage, setViewerMessage] = useState<PdfViewerMessage | null>(null);

  function getSizeText(): string | undefined {
    if (preview.type === 'csv') return formatCount(preview.rows.length - 1, 'row');
    return viewerMessage?.type === 'loaded'
      ? formatCount(viewerMessage.pageCount, 'page')
      : undefined;
  }

  function renderPreview(): ReactElement {
    if (preview.type === 'failed' || viewerMessage?.type === 'failed') {
      return (
        <ScrollContent>
          <EmptyState
            icon="reports"
            title="No preview"
            message="Hourful couldn’t show this file, but you can still share it."
          />
        </ScrollContent>
      );
    }
    if (preview.type === 'csv') return <CsvPreview rows={preview.rows} />;
    if (preview.type === 'json') return <JsonPreview lines={preview.lines} />;
    return (
      <View style={layout.fill}>
        {preview.type === 'pdf' && (
          <HtmlView
            html={preview.viewerHtml}
            label="PDF pages"
            onMessage={(message) => setViewerMessage(JSON.parse(message) as PdfViewerMessage)}
            onError={() => setViewerMessage({ type: 'failed' })}
          />
        )}
        {!viewerMessage && (
          <View style={StyleSheet.absoluteFill}>
            <Spinner label="Loading the preview" isCentered />
          </View>
        )}
      </View>
    );
  }

  return (
    <Screen
      title={`${file.type.toUpperCase()} preview`}
      onBack={navigation.goBack}
      footer={
        <Button
          label="Share"
          icon="share"
          isBusy={isPending}
          onPress={() => runTask(() => shareFile(file))}
        />
      }
    >
      <View style={[layout.column, styles.fileName]}>
        <SectionHeader title={file.name} hint={getSizeText()} />
      </View>
      {renderPreview()}
    </Screen>
  );
}

const styles = StyleSheet.create({ fileName: { paddingBottom: SPACING.sm } });
