import { ChooseSheet } from './ChooseSheet';
import { SheetSteps } from './SheetSteps';
import { useSheetFile } from './useSheetFile';

export function ImportScreen() {
  const sheetFile = useSheetFile();
  const { opened } = sheetFile;
  return opened ? (
    <SheetSteps
      key={`${opened.preview.tab} ${opened.preview.hiddenRows}`}
      opened={opened}
      sheetFile={sheetFile}
    />
  ) : (
    <ChooseSheet sheetFile={sheetFile} />
  );
}
