.limited-picker {
  color-scheme: light dark;
  width: 100%;
  max-width: 480px;
  height: 92%;
  max-height: none;
  margin-bottom: 0;
  padding: 0;
  border: 0;
  border-radius: 16px 16px 0 0;
  font:
    12px/24px system-ui,
    sans-serif;
  text-align: center;
}
.limited-picker::backdrop {
  background: rgb(0 0 0 / 40%);
}
.limited-picker form {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  background: Canvas;
}
.limited-picker h2,
.limited-picker button {
  margin: 0;
  padding: 16px;
  border: 0;
  background: none;
  font:
    600 17px system-ui,
    sans-serif;
}
.limited-picker button {
  color: LinkText;
  cursor: pointer;
}
.limited-picker div {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
}
.limited-picker label {
  position: relative;
  cursor: pointer;
}
.limited-picker img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.limited-picker input {
  position: absolute;
  top: 4px;
  right: 4px;
  width: 20px;
  height: 20px;
}
