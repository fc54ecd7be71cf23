// Each test file loads its modules anew, so the suites that launch the whole app share this one.

import './suites/screens';
import './suites/sheets';
import './suites/signedOutScreens';
import './suites/launch';
import './suites/backButton';
import './suites/camera';
import './suites/datePicker';
import './suites/files';
import './suites/map';
import './suites/notifications';
import './suites/networkFaults';
import './suites/timeZones';
import './suites/noPaymentVendor';
import './suites/frontDesk';
