// Modules load on first use. These read the phone's storage as they load, so they start with the
// app: otherwise their first screen would be drawn with the default.
import '../theme/appearance';
import './discretion';
import './nudges';
import './payments';
