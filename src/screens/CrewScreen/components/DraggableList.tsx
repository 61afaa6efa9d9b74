import {useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {calculateRowDrag, type RowDrag} from '../calculateRowDrag';
import {DraggableRow} from './DraggableRow';

interface Props {
  rows: {id: string; content: ReactNode}[];
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A list of rows of any height, each with a drag handle. */
export function DraggableList({rows, onMove}: Props) {
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const rowHeights = rows.map(({id}) => heightsById[id] ?? 0);

  function endDrag(index: number, translationY: number, isCompleted: boolean) {
    setDrag(null);
    if (isCompleted) {
      onMove(index, calculateRowDrag(rowHeights, index, translationY).toIndex);
    }
  }

  return (
    <ScrollView>
      {rows.map(({id, content}, index) => (
        <DraggableRow
          key={id}
          index={index}
          drag={drag}
          onHeightChange={height =>
            setHeightsById(heights => ({...heights, [id]: height}))
          }
          onDrag={translationY =>
            setDrag(calculateRowDrag(rowHeights, index, translationY))
          }
          onDragEnd={(translationY, isCompleted) =>
            endDrag(index, translationY, isCompleted)
          }>
          {content}
        </DraggableRow>
      ))}
    </ScrollView>
  );
}
