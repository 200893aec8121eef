import {createMemoryFiles} from '../fakes/memory_files';
import {describeGraphFilesContract} from '../support/graph_files_contract';

describeGraphFilesContract('the memory fake', () => {
  const files = createMemoryFiles();
  return {files, sourceUri: 'file:///photo.png', writeInvalidText: files.setInvalidEncoding};
});
