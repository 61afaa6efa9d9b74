import {useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {useRowDrag} from '../useRowDrag';
import {DraggableRow} from './DraggableRow';

interface Props {
  rows: {id: string; content: ReactNode}[];
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A list of rows of any height, each with a drag handle. */
export function DraggableList({rows, onMove}: Props) {
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const rowHeights = rows.map(({id}) => heightsById[id] ?? 0);
  const {drag, updateDrag, endDrag, scrollViewRef, scrollViewProps} =
    useRowDrag(rowHeights, onMove);

  return (
    <ScrollView ref={scrollViewRef} {...scrollViewProps}>
      {rows.map(({id, content}, index) => (
        <DraggableRow
          key={id}
          index={index}
          drag={drag}
          onHeightChange={height =>
            setHeightsById(heights => ({...heights, [id]: height}))
          }
          onDrag={translationY => updateDrag(index, translationY)}
          onDragEnd={(translationY, isCompleted) =>
            endDrag(index, translationY, isCompleted)
          }>
          {content}
        </DraggableRow>
      ))}
    </ScrollView>
  );
}
