// The fragment holds the group key. It goes only to the app and to the clipboard.

function readInvite() {
  try {
    const [encodedPayload] = /^[\w-]+/.exec(location.hash.slice(1))
    const binaryPayload = atob(encodedPayload.replace(/-/g, '+').replace(/_/g, '/'))
    const bytes = Uint8Array.from(binaryPayload, character => character.charCodeAt(0))
    const groupName = JSON.parse(new TextDecoder().decode(bytes)).n
    return typeof groupName === 'string' ? { encodedPayload, groupName } : null
  } catch {
    return null
  }
}

function showInvite() {
  const invite = readInvite()
  document.getElementById('invite').hidden = !invite
  document.getElementById('invalid-invite').hidden = Boolean(invite)
  if (!invite) return

  document.getElementById('group-name').textContent = invite.groupName
  document.getElementById('open-app').href = `cordata://join#${invite.encodedPayload}`
  document.getElementById('actions').hidden = false
}

async function copyLink() {
  const status = document.getElementById('copy-status')
  try {
    await navigator.clipboard.writeText(location.href)
    status.textContent = status.dataset.copied
  } catch {
    status.textContent = status.dataset.failed
  }
}

document.getElementById('copy-link').addEventListener('click', copyLink)
window.addEventListener('hashchange', showInvite)
showInvite()
