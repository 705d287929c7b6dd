import { useState, type ReactElement } from 'react';
import { IMAGES, isImageSample, type SampleName } from '../../samples/samples';
import { createSvgUri } from '../browserFiles';
import { Sheet } from './Sheet';

export type Selection = (SampleName | File)[];

export interface PickerOptions {
  title: string;
  sampleNames: SampleName[];
  isMultiple: boolean;
}

interface PickerSheetProps extends PickerOptions {
  onClose: (selection: Selection) => void;
}

export function PickerSheet({
  title,
  sampleNames,
  isMultiple,
  onClose,
}: PickerSheetProps): ReactElement {
  const [selectedNames, setSelectedNames] = useState<SampleName[]>([]);

  function toggleSample(name: SampleName): void {
    const otherNames = isMultiple ? selectedNames.filter(other => other !== name) : [];
    setSelectedNames(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  const actions = (
    <>
      <label>
        From disk…
        <input
          hidden
          type="file"
          multiple={isMultiple}
          onChange={({ target }) => onClose([...(target.files ?? [])])}
        />
      </label>
      <button onClick={() => onClose([])}>Cancel</button>
      <button
        className="primary"
        disabled={selectedNames.length === 0}
        onClick={() => onClose(selectedNames)}
      >
        Add
      </button>
    </>
  );

  return (
    <Sheet title={title} actions={actions} onCancel={() => onClose([])}>
      <div className="samples">
        {sampleNames.map(name => (
          <button
            key={name}
            aria-label={name}
            aria-pressed={selectedNames.includes(name)}
            onClick={() => toggleSample(name)}
          >
            {isImageSample(name) ? (
              <img alt="" src={createSvgUri(IMAGES[name])} />
            ) : (
              <b>{name.split('.').at(-1)}</b>
            )}
            {name}
          </button>
        ))}
      </div>
    </Sheet>
  );
}
