import '@treadcast/dev/app/phoneEntry';
