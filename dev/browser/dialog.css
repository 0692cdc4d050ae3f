.preview-dialog {
  width: 100%;
  max-width: 560px;
  max-height: none;
  margin: auto auto 0;
  border-radius: 16px 16px 0 0;
  background: #e7e5e4;
  color: #292524;
  font:
    15px Manrope-Medium,
    sans-serif;
}
.preview-dialog::backdrop {
  background: #0006;
}
.preview-dialog form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px;
}
.preview-dialog h2 {
  width: 100%;
  padding: 4px;
  font-weight: 600;
  text-align: center;
}
.preview-dialog button {
  flex: auto;
  min-height: 48px;
  padding: 0 8px;
  border-radius: 8px;
  background: white;
}
.preview-dialog iframe {
  width: 100%;
  height: 75vh;
}
