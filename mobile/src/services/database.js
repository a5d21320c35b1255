import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The name selects the SQLite file: changing it hides every existing record.
const DATABASE_NAME = 'buzzerlog';

// In a named database, setMany is one transaction. The library's default export is not atomic.
export const database = createAsyncStorage(DATABASE_NAME);
