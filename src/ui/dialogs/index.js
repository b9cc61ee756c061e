export { DeleteDataDialog } from './DeleteDataDialog'
export { LeaveGroupDialog } from './LeaveGroupDialog'
