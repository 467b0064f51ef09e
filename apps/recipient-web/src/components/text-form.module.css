.form {
  position: relative;
  display: grid;
  gap: 12px;
}
