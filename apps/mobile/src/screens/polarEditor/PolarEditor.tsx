import { countPolarTargets, type LearnedPolar } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { describeFieldError } from '@/components/forms/Field';
import { PolarDiagram } from '@/components/polar/PolarDiagram';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { parseTextGrid, type CellAddress } from '@/hooks/forms/polarTextGrid';
import { usePolarForm } from '@/hooks/forms/usePolarForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { AddPolarButtons } from '@/screens/polars/AddPolarControls';
import type { PolarDraft } from '@/services/polars/polarLibrary';

import { CellInput } from './CellInput';
import { DetailsView } from './DetailsView';
import { TargetsView } from './TargetsView';

const VIEWS = ['grid', 'diagram', 'details'] as const;
const MIN_FILLED_CELL_FRACTION = 0.75;

/** A file that gives each wind speed its own angles fills few cells of the grid. */
function isSparseImport(draft: PolarDraft): boolean {
  const minTargetCount = draft.twaBins.length * draft.twsBins.length * MIN_FILLED_CELL_FRACTION;
  return draft.source === 'imported' && countPolarTargets(draft) < minTargetCount;
}

interface PolarEditorProps {
  draft: PolarDraft;
  /** Describes the source of an imported or learned draft. */
  preview?: ReactElement;
  learnedPolar?: LearnedPolar;
}

export function PolarEditor({ draft, preview, learnedPolar }: PolarEditorProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useServices().polars;
  const showToast = useToast();
  const form = usePolarForm(draft);
  const { field, fieldState } = useController({ control: form.control, name: 'grid' });
  const isSparse = isSparseImport(draft);
  const initialView = isSparse && preview ? 'diagram' : 'grid';
  const [view, setView] = useState<(typeof VIEWS)[number]>(initialView);
  const [selectedCell, setSelectedCell] = useState<CellAddress | null>(null);
  const [isComplete, setIsComplete] = useState(false);
  const editingProps = {
    grid: field.value,
    onChangeGrid: field.onChange,
    onSelectCell: setSelectedCell,
  };

  const saveAction = useAction(
    form.handleSubmit(
      ({ name, grid }) => {
        // A second press during the closing transition must not add the polar again.
        if (isComplete) return;
        library.savePolar({ ...draft, ...grid, name });
        showToast({
          message: draft.id ? t('polars.editor.saved') : t('polars.editor.added', { name }),
        });
        setIsComplete(true);
      },
      (errors) => setView(errors.grid ? 'grid' : 'details'),
    ),
  );

  function renderFooter(): ReactElement {
    if (selectedCell) return <CellInput {...editingProps} address={selectedCell} />;
    return <Button label={t('common.save')} onPress={saveAction.run} />;
  }

  function renderNotice(): ReactElement | null {
    if (fieldState.error) {
      return <Banner tone="error" message={describeFieldError(fieldState.error, t)} />;
    }
    if (preview && view === initialView) return preview;
    if (view !== 'grid' || (draft.id && !isSparse)) return null;
    return (
      <Text variant="caption" color="secondaryText">
        {t(isSparse ? 'polars.grid.blankCells' : 'polars.grid.hint')}
      </Text>
    );
  }

  return (
    <Screen
      title={t('polars.editor.title')}
      headerActions={!preview && <AddPolarButtons boatId={draft.boatId} />}
      isScrollable={false}
      footer={renderFooter()}
    >
      {/* While the keypad is open, the grid fills the remaining height. */}
      {!selectedCell && (
        <ScrollView
          style={view === 'grid' && styles.aboveGrid}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
        >
          <SegmentedControl
            label={t('polars.editor.viewLabel')}
            options={VIEWS.map((value) => ({ value, label: t(`polars.editor.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {renderNotice()}
          {view === 'diagram' && (
            <PolarDiagram grid={{ ...parseTextGrid(field.value), source: draft.source }} />
          )}
          {view === 'details' && (
            <DetailsView draft={draft} form={form} onDeleted={() => setIsComplete(true)} />
          )}
        </ScrollView>
      )}
      {view === 'grid' && (
        <TargetsView
          {...editingProps}
          source={draft.source}
          learnedPolar={learnedPolar}
          selectedCell={selectedCell}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} isComplete={isComplete} />
    </Screen>
  );
}

const styles = StyleSheet.create({ aboveGrid: { flexGrow: 0, maxHeight: '50%' } });
