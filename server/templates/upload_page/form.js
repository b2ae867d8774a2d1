/* eslint-env browser */

/** An upload fails after this long without progress. */
const STALL_TIMEOUT_MS = 20000;
const HTTP_NO_CONTENT = 204;
const HTTP_GONE = 410;

const getElement = id => document.getElementById(id);
const language = document.documentElement.lang;
const settings = getElement('form').dataset;

/** One PDF, or photos in page order. Each entry has a `file`, and a photo's has a `thumbnail`. */
let selection = [];

function setSelection(entries) {
  selection = entries;
  const isEmpty = entries.length === 0;
  getElement('files').replaceChildren(...entries.map(createFileRow));
  ['files', 'send'].forEach(id => (getElement(id).hidden = isEmpty));
  ['choose-pdf', 'add-photos', 'file-types'].forEach(id => (getElement(id).hidden = !isEmpty));
  getElement('add-more-photos').hidden = !entries.some(entry => entry.thumbnail);
  showError('');
}

function createFileRow(entry, index) {
  const row = getElement('file-row').content.cloneNode(true);
  const title = entry.thumbnail ? `${settings.pageLabel} ${index + 1}` : entry.file.name;
  row.querySelector('strong').textContent = title;
  if (entry.thumbnail) {
    row.querySelector('.thumbnail').replaceChildren(entry.thumbnail);
  }
  const removeButton = row.querySelector('button');
  removeButton.setAttribute('aria-label', `${settings.removeLabel}: ${title}`);
  removeButton.onclick = () => setSelection(selection.filter(other => other !== entry));
  return row;
}

function createThumbnail(file) {
  return Object.assign(new Image(), { src: URL.createObjectURL(file), alt: '' });
}

/** Adds the input's files that are within the limits, and explains why any other is not. */
function addFiles(input, createEntry) {
  const entries = [...selection];
  let lastError = '';
  for (const file of input.files) {
    const error = findLimitError(entries, file);
    if (error) {
      lastError = error;
    } else {
      entries.push(createEntry(file));
    }
  }
  // Otherwise choosing the same file again fires no event.
  input.value = '';
  setSelection(entries);
  showError(lastError);
  getElement('controls').scrollIntoView({ block: 'end' });
}

function findLimitError(entries, file) {
  if (file.size > Number(settings.maxFileBytes)) {
    return settings.fileSizeError;
  }
  const totalBytes = entries.reduce((sum, entry) => sum + entry.file.size, file.size);
  const isFull =
    entries.length >= Number(settings.maxPhotoCount) ||
    totalBytes > Number(settings.maxUploadBytes);
  return isFull ? settings.photoCountError : '';
}

function showError(message) {
  Object.assign(getElement('error'), { textContent: message, hidden: !message });
}

function setSending(isSending) {
  getElement('controls').disabled = isSending;
  getElement('sending').hidden = !isSending;
  getElement('progress').value = 0;
}

/** Resolves with the finished request, whose status is 0 after a connection error. */
function postFiles(files, onProgress) {
  const body = new FormData();
  files.forEach(file => body.append('file', file));
  // `fetch` reports no upload progress.
  const request = new XMLHttpRequest();
  const startTimer = () => setTimeout(() => request.abort(), STALL_TIMEOUT_MS);
  let timer = startTimer();
  request.upload.onprogress = ({ loaded, total }) => {
    clearTimeout(timer);
    timer = startTimer();
    onProgress(total ? loaded / total : 0);
  };
  request.open('POST', location.pathname);
  request.setRequestHeader('Accept-Language', language);
  request.responseType = 'json';
  request.send(body);
  return new Promise(resolve => {
    request.onloadend = () => {
      clearTimeout(timer);
      resolve(request);
    };
  });
}

async function sendSelection() {
  showError('');
  setSending(true);
  const { status, response } = await postFiles(
    selection.map(entry => entry.file),
    fraction => (getElement('progress').value = fraction),
  );
  setSending(false);
  if (status === HTTP_NO_CONTENT) {
    setSelection([]);
    getElement('form').hidden = true;
    getElement('confirmation').hidden = false;
    getElement('confirmation-title').focus();
  } else if (status === HTTP_GONE) {
    setSelection([]);
    location.reload();
  } else {
    showError(response?.message ?? settings.connectionError);
  }
}

const pdfInput = getElement('pdf-input');
const photoInput = getElement('photo-input');
pdfInput.onchange = () => addFiles(pdfInput, file => ({ file }));
photoInput.onchange = () =>
  addFiles(photoInput, file => ({ file, thumbnail: createThumbnail(file) }));
getElement('choose-pdf').onclick = () => pdfInput.click();
getElement('add-photos').onclick = () => photoInput.click();
getElement('add-more-photos').onclick = () => photoInput.click();
getElement('send').onclick = sendSelection;
getElement('send-another').onclick = () => location.reload();
addEventListener('beforeunload', event => {
  if (selection.length > 0) {
    event.preventDefault();
  }
});

// Only the browser knows the homeowner's time zone.
const expiry = getElement('expiry');
expiry.textContent = new Date(expiry.dateTime).toLocaleDateString(`${language}-US`, {
  month: 'long',
  day: 'numeric',
});
