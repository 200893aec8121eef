import {View} from 'react-native';
import {DocumentStatus} from '../documents/document_status';
import {AddBlockRow} from './add_block_row';
import {BlockRow} from './block_row';
import {useOutline} from './outline_context';

function renderContent(row, isLifted) {
  switch (row.type) {
    case 'block':
      return <BlockRow row={row} isLifted={isLifted} />;
    case 'add':
      return <AddBlockRow row={row} />;
    case 'header':
      return (
        <>
          {row.header}
          <DocumentStatus openDocument={row.openDocument} />
        </>
      );
    default:
      return row.render();
  }
}

/** Renders a row of any type and reports its height. */
export function OutlineRow({row, isLifted}) {
  const {rowLayouts} = useOutline();

  function handleLayout({nativeEvent: {layout}}) {
    // The rows of a hidden screen have no size; their last heights stay valid.
    if (layout.width > 0) {
      rowLayouts.setHeight(row.key, layout.height);
    }
  }

  return <View onLayout={handleLayout}>{renderContent(row, isLifted)}</View>;
}
