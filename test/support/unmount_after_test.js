import {cleanup} from '@testing-library/react-native/pure';

// The library's own hook first yields to the event loop, where a due timer of a mounted list would
// update it outside act(). A hook of a setup file runs earlier, and this one is synchronous.
afterEach(cleanup);
